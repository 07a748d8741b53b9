import { useTranslation } from 'react-i18next';

import FittedDiagram from '../diagram/FittedDiagram';
import Sheet from '../ui/Sheet';
import useLayout from '../ui/useLayout';

/** Points of the window's height that the sheet's header, padding and insets take. */
const SHEET_CHROME_HEIGHTS = { phone: 120, tablet: 200 };

export default function MapSheet({ onDismiss, ...diagramProps }) {
  const { t } = useTranslation();
  const { height, isTablet } = useLayout();
  const chromeHeight = SHEET_CHROME_HEIGHTS[isTablet ? 'tablet' : 'phone'];
  return (
    <Sheet
      isVisible
      testID="map-sheet"
      title={t('explore.map.title')}
      subtitle={t('explore.map.subtitle')}
      onDismiss={onDismiss}
    >
      <FittedDiagram maxHeight={height - chromeHeight} {...diagramProps} />
    </Sheet>
  );
}
