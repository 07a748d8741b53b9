import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import useOpenProcedure from '../procedure/useOpenProcedure';
import Button from '../ui/Button';
import useLayout from '../ui/useLayout';
import MenuTile from './MenuTile';
import useHistoryCaption from './useHistoryCaption';

const TILE_ROWS = [
  [
    { name: 'exploration', route: ROUTES.exploration, icon: 'compass', tone: 'info' },
    { name: 'quiz', route: ROUTES.quizSetup, icon: 'school', tone: 'success' },
  ],
  [
    { name: 'history', route: ROUTES.history, icon: 'stats-chart', tone: 'warning' },
    { name: 'settings', route: ROUTES.settings, icon: 'settings', tone: 'neutral' },
  ],
];

export default function TitleMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProcedure = useOpenProcedure();
  const { isCompact, isShort } = useLayout();
  const captions = { history: useHistoryCaption() };
  // Title is reached with a running case only from the crash screen.
  const hasRunningCase = useProcedure((state) => state.sessionId !== null);
  const gap = isCompact || isShort ? spacing.sm : spacing.md;

  return (
    <View style={{ gap }}>
      <Button
        icon="play"
        label={t(hasRunningCase ? 'shell.resumeCase' : 'common.startCase')}
        testID="start-case-button"
        onPress={hasRunningCase ? openProcedure : () => navigation.navigate(ROUTES.caseSetup)}
      />
      {TILE_ROWS.map((tiles) => (
        <View key={tiles[0].name} style={[styles.row, { gap }]}>
          {tiles.map(({ name, route, icon, tone }) => (
            <MenuTile
              key={name}
              icon={icon}
              tone={tone}
              label={t(`shell.title.${name}`)}
              caption={captions[name] ?? t(`shell.title.${name}Caption`)}
              testID={`${name}-tile`}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
