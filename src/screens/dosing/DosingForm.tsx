import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { getErrorCodeMessage } from '../../api/errors';
import type { ApplianceStatus, Brand, Tank } from '../../api/generated';
import { CommandFeedback } from '../../components/CommandFeedback';
import {
  AppText,
  Banner,
  Button,
  Note,
  OfflineBanner,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useCommand } from '../../queries/commands';
import { TANKS } from '../../utils/tanks';
import { DoseCard } from './DoseCard';
import { type DoseDrafts, reviewDoseDrafts } from './doseForm';
import type { DoseLimits } from './parseDose';

interface Props {
  title: string;
  subtitle: string | undefined;
  status: ApplianceStatus;
  brands: Brand[];
  limits: DoseLimits;
}

export function DosingForm({ title, subtitle, status, brands, limits }: Props) {
  const command = useCommand(status.applianceId);
  const isConnected = useIsConnected();
  const showToast = useToast();
  const [drafts, setDrafts] = useState<DoseDrafts>({});
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const doseInputs = useRef<Partial<Record<Tank, TextInput | null>>>({});
  const { payload, errors, unsavedTanks } = reviewDoseDrafts(
    drafts,
    status.doses,
    limits,
  );
  const { discardSheet } = useDiscardGuard(
    unsavedTanks.length > 0 && !command.isPending,
  );
  const invalidTank = TANKS.find(tank => errors[tank]);
  const blockReason = status.commandAvailability.doseSettings.reason;

  async function saveDoses() {
    setAreErrorsVisible(invalidTank !== undefined);
    if (invalidTank) {
      doseInputs.current[invalidTank]?.focus();
      return;
    }
    Keyboard.dismiss();
    if (await command.send({ type: 'doseSettings', payload })) {
      setDrafts({});
      showToast('Saved to your washer');
    }
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <CommandFeedback command={command} />
          <Button
            label="Save to washer"
            loading={command.isPending}
            disabled={
              unsavedTanks.length === 0 || !isConnected || blockReason !== null
            }
            onPress={saveDoses}
          />
        </>
      }
    >
      <OfflineBanner message="Saving to your washer needs a connection." />
      {isConnected && blockReason && (
        <Banner
          tone="warning"
          title="Doses can’t be changed right now"
          message={
            blockReason === 'invalidState'
              ? 'Save them when the washer is on and no wash is running.'
              : getErrorCodeMessage(blockReason)
          }
        />
      )}
      <AppText color="textSecondary">
        Choose what’s in each tank, and your washer measures out the right
        amount.
      </AppText>
      {TANKS.map(tank => (
        <DoseCard
          key={tank}
          tank={tank}
          status={status}
          brands={brands}
          limits={limits}
          draft={drafts[tank]}
          isUnsaved={unsavedTanks.includes(tank)}
          error={areErrorsVisible ? errors[tank] : undefined}
          disabled={command.isPending}
          inputRef={input => {
            doseInputs.current[tank] = input;
          }}
          onChange={draft => {
            command.reset();
            setDrafts({ ...drafts, [tank]: draft });
          }}
        />
      ))}
      <Note>
        Rinse a tank before you switch brands. Mixed products can thicken and
        clog the pump.
      </Note>
      {discardSheet}
    </Screen>
  );
}
