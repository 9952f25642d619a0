import Building2 from 'lucide-react-native/icons/building-2';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Divider } from '../../../components/Divider.js';
import { IconRow } from '../../../components/IconRow.js';
import { translate } from '../../../i18n/index.js';
import { selectCurrentWorkspace } from '../../../redux/session/selectors.js';
import { useTheme } from '../../../theme/ThemeProvider.js';

export function WorkspaceCard({ onChange }) {
  const { isLargeText } = useTheme();
  const { name, companyName } = useSelector(selectCurrentWorkspace);
  const changeButton = <Button variant="text" label={translate('account.changeWorkspace')} onPress={onChange} />;
  return (
    <Card isList>
      <IconRow icon={Building2} title={name} subtitle={companyName} trailing={!isLargeText && changeButton} />
      {isLargeText && <Divider />}
      {isLargeText && changeButton}
    </Card>
  );
}
