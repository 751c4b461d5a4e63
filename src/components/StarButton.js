import {useAdapters, useAppStore} from '../store/AppContext';
import IconButton from './IconButton';

/**
 * Adds `word` to the starred phrases, or removes it.
 * @param {{word: import('../domain/types').Word}} props
 */
export default function StarButton({word}) {
  const {haptics} = useAdapters();
  const toggleStar = useAppStore(state => state.toggleStar);
  const isStarred = useAppStore(state =>
    state.record.starredWordIds.includes(word.id),
  );

  function handlePress() {
    haptics.signalSelection();
    toggleStar(word.id);
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isStarred}
      label={`Star ${word.english}`}
      icon={isStarred ? 'star' : 'star-outline'}
      fill={isStarred ? 'selected' : null}
      color={isStarred ? 'onAccent' : 'link'}
      animated={false}
      onPress={handlePress}
    />
  );
}
