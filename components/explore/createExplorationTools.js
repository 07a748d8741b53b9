import { isBronchus } from '../../airway/tree';
import { createTool } from '../scope/createTool';

/** Returns the tool rail for the result of `useExploration`. */
export function createExplorationTools(t, exploration, onChooseBronchus) {
  const { headingNodeId, isTouring, showRoute, stopTour, openCard, returnToCarina } = exploration;
  const tourTool = isTouring
    ? createTool('stop-tour', 'stop', { label: t('explore.stop'), onPress: stopTour })
    : createTool('show-me', 'play', {
        label: t('explore.showMe'),
        onPress: isBronchus(headingNodeId) ? () => showRoute(headingNodeId) : onChooseBronchus,
      });
  return [
    createTool('details', 'information-circle', { label: t('explore.details'), onPress: openCard }),
    tourTool,
    createTool('carina', 'return-up-back', {
      label: t('explore.toCarina'),
      onPress: returnToCarina,
    }),
  ];
}
