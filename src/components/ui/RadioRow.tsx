import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type Props = RowContentProps & {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
};

export function RadioRow({
  selected,
  onPress,
  disabled,
  ...contentProps
}: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[rowStyles.row, disabled && rowStyles.disabled]}
    >
      <RowContent {...contentProps} />
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? 'primary' : 'borderStrong'}
      />
    </Touchable>
  );
}
