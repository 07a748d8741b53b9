import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { PICTURES } from '../../assets/thumbnails';
import { spacing } from '../../constants/theme';
import AppText from '../ui/AppText';
import { useColors } from '../ui/ColorScheme';
import useLayout from '../ui/useLayout';
import useMeasuredSize from '../ui/useMeasuredSize';
import ScopePicture from './ScopePicture';

const MIN_PICTURE_SIZE = 96;
const MAX_PICTURE_SIZE = { phone: 300, tablet: 480 };

/** The picture and the name. The picture takes the height that the rest of Title leaves free. */
export default function TitleHero() {
  const { t } = useTranslation();
  const colors = useColors();
  const { isTablet, isDense } = useLayout();
  const [area, handleAreaLayout] = useMeasuredSize();
  const regularVariant = isTablet ? 'displayLarge' : 'display';

  return (
    <View style={[styles.hero, isDense && styles.denseHero]}>
      <View
        onLayout={handleAreaLayout}
        style={[styles.pictureArea, { maxHeight: MAX_PICTURE_SIZE[isTablet ? 'tablet' : 'phone'] }]}
      >
        {area && <ScopePicture source={PICTURES.title} size={Math.min(area.width, area.height)} />}
      </View>
      <View>
        <AppText
          accessibilityRole="header"
          variant={isDense ? 'displaySmall' : regularVariant}
          align="center"
          maxFontSizeMultiplier={1}
        >
          {t('shell.title.wordmarkStart')}
          <Text style={{ color: colors.primaryText }}>{t('shell.title.wordmarkEnd')}</Text>
        </AppText>
        <AppText variant={isDense ? 'caption' : 'body'} isSecondary align="center">
          {t('common.appSubtitle')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  denseHero: { gap: spacing.sm, paddingBottom: 0 },
  pictureArea: {
    flexGrow: 1,
    minHeight: MIN_PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
