import { QueryBanner } from './QueryBanner.js';
import { QueryPlaceholder } from './QueryPlaceholder.js';

/**
 * Renders every state of `query`, a result of `useWorkspaceQuery`. `children(data)` renders the content, unless
 * `isEmpty(data)` selects the `empty` element.
 */
export function QueryState({ query, skeleton, isEmpty, empty, notFound, children }) {
  if (!query.data || query.errorKind === 'notFound') {
    return <QueryPlaceholder query={query} skeleton={skeleton} notFound={notFound} />;
  }
  return (
    <>
      <QueryBanner query={query} />
      {isEmpty?.(query.data) ? empty : children(query.data)}
    </>
  );
}
