import {
  Card,
  SectionTitle,
  SegmentedControl,
  type SelectOption,
  useToast,
} from '../../components/ui';
import { type Appearance, useTheme } from '../../context/ThemeContext';

const APPEARANCE_OPTIONS: SelectOption<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection() {
  const { appearance, setAppearance } = useTheme();
  const showToast = useToast();

  function selectAppearance(nextAppearance: Appearance) {
    setAppearance(nextAppearance).catch(() =>
      showToast('This choice couldn’t be saved for next time', 'danger'),
    );
  }

  return (
    <>
      <SectionTitle title="Appearance" />
      <Card>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={selectAppearance}
        />
      </Card>
    </>
  );
}
