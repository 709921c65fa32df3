import { IconButton } from './IconButton';
import { InputFrame, type InputFrameProps } from './InputFrame';

type Props = Omit<InputFrameProps, 'icon' | 'trailing'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...inputProps }: Props) {
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textSecondary"
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
