import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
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
  const { isDense } = useLayout();
  const captions = { history: useHistoryCaption() };
  const gap = isDense ? spacing.sm : spacing.md;

  return (
    <View style={{ gap }}>
      <Button
        icon="play"
        label={t('common.startCase')}
        testID="start-case-button"
        onPress={() => navigation.navigate(ROUTES.caseSetup)}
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
