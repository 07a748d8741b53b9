import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ResumePrompt from '../components/procedure/ResumePrompt';
import DisclaimerDialog from '../components/title/DisclaimerDialog';
import LanguageToggle from '../components/title/LanguageToggle';
import TitleHero from '../components/title/TitleHero';
import TitleMenu from '../components/title/TitleMenu';
import usePreloadedAirwayAssets from '../components/title/usePreloadedAirwayAssets';
import AppText from '../components/ui/AppText';
import Screen from '../components/ui/Screen';
import useLayout from '../components/ui/useLayout';
import { spacing } from '../constants/theme';

export default function TitleScreen() {
  const { t } = useTranslation();
  const { isLandscape, isCompact, isTablet } = useLayout();
  usePreloadedAirwayAssets();

  const footnote = (
    <AppText variant={isCompact ? 'micro' : 'caption'} isSecondary align="center">
      {t('shell.title.footnote')}
    </AppText>
  );
  return (
    <Screen testID="title-screen">
      {isLandscape ? (
        <View style={[styles.columns, isTablet && styles.tabletColumns]}>
          <View style={styles.heroColumn}>
            <TitleHero />
            {footnote}
          </View>
          <View style={styles.menuColumn}>
            <LanguageToggle />
            <View style={styles.centered}>
              <TitleMenu />
            </View>
          </View>
        </View>
      ) : (
        <>
          <LanguageToggle />
          <TitleHero />
          <TitleMenu />
          {footnote}
        </>
      )}
      <DisclaimerDialog />
      <ResumePrompt />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', gap: spacing.xl },
  tabletColumns: { gap: 2 * spacing.xxl },
  heroColumn: { flex: 5, gap: spacing.sm, paddingTop: spacing.sm },
  menuColumn: { flex: 6, gap: spacing.sm },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
