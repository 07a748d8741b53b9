import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import useLayout from '../ui/useLayout';

export default function ReplayButton({ runId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const label = t('results.replay.title');
  const buttonProps = {
    icon: 'play',
    testID: 'replay-button',
    onPress: () => navigation.navigate(ROUTES.replay, { runId }),
  };
  return isCompact ? (
    <IconButton accessibilityLabel={label} {...buttonProps} />
  ) : (
    <Button variant="secondary" isCompact label={label} {...buttonProps} />
  );
}
