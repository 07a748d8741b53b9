import { scopeColors } from '../../constants/theme';
import Icon from '../ui/Icon';

const ICON_SIZE = 18;

/** Returns an entry for the `tools` of a `ScopeLayout`. `iconName` is an Ionicons name. */
export function createTool(key, iconName, fields) {
  const isEmphasised = fields.variant === 'primary' && !fields.isDisabled;
  const color = isEmphasised ? scopeColors.onPrimary : scopeColors.accent;
  const icon = <Icon name={iconName} size={ICON_SIZE} color={color} />;
  return { key, testID: `${key}-button`, icon, ...fields };
}
