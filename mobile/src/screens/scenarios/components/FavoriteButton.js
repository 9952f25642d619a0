import Star from 'lucide-react-native/icons/star';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/IconButton.js';
import { useToast } from '../../../components/useToast.js';
import { translate } from '../../../i18n/index.js';
import { setFavorite } from '../../../redux/favoritesSlice.js';

const ERROR_MESSAGE_KEYS = { offline: 'scenarios.favorite.offline', notFound: 'scenarios.notAvailable' };

export function FavoriteButton({ scenarioId, name, isFavorite, style }) {
  const dispatch = useDispatch();
  const showToast = useToast();

  async function saveFavorite(nextValue) {
    const error = await dispatch(setFavorite(scenarioId, nextValue));
    if (error) showToast({ message: translate(ERROR_MESSAGE_KEYS[error.kind] ?? 'scenarios.favorite.failed') });
  }

  function handlePress() {
    const undoToast = {
      message: translate('scenarios.favorite.removed'),
      actionLabel: translate('common.undo'),
      onAction: () => saveFavorite(true),
    };
    showToast(isFavorite ? undoToast : null);
    saveFavorite(!isFavorite);
  }

  return (
    <IconButton
      icon={Star}
      isFilled={isFavorite}
      color={isFavorite ? 'accent' : 'textSecondary'}
      label={translate(isFavorite ? 'scenarios.favorite.remove' : 'scenarios.favorite.add', { name })}
      style={style}
      onPress={handlePress}
    />
  );
}
