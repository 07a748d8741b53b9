import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import useLayout from '../ui/useLayout';

const MIN_LABELLED_WINDOW_WIDTH = 375;

export default function ReplayButton({ runId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useLayout();
  const label = t('results.actions.replay');
  const buttonProps = {
    icon: 'play',
    testID: 'replay-button',
    onPress: () => navigation.navigate(ROUTES.replay, { runId }),
  };
  return width < MIN_LABELLED_WINDOW_WIDTH ? (
    <IconButton accessibilityLabel={label} {...buttonProps} />
  ) : (
    <Button variant="secondary" isCompact label={label} {...buttonProps} />
  );
}
