import { WEIGHT_UNITS } from '@workout/core/model/weight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useDevice } from '../../data/app-data';
import { saveAccountSetting, useAccountSetting, useWeightUnit } from '../../data/settings';
import { ListCard } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { SectionHeader } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { GUTTER, layout } from '../../ui/theme';
import { useRunWrite } from '../../ui/toast';
import { RemindersSwitch } from '../calendar/reminders';
import { useSaveSetting } from '../choices/use-save-choice';
import { LocationSharingSwitch } from '../community/location-sharing';
import { LanguageSetting } from './language-setting';

export function SettingsSection(): ReactNode {
  const { alerts } = useDevice();
  const saveSetting = useSaveSetting();
  const account = useAccount();
  const runWrite = useRunWrite();
  const unit = useWeightUnit();
  const isAutoShareOn = useAccountSetting('autoShareFacebook') ?? false;
  const { formatMessage } = useLocale();
  return (
    <>
      <SectionHeader title={formatMessage('settings.title')} />
      <ListCard>
        <LanguageSetting />
        <View style={[layout.row, styles.row]}>
          <Text variant="strong" style={layout.fill}>
            {formatMessage('settings.units')}
          </Text>
          <SegmentedControl
            label={formatMessage('settings.units')}
            values={WEIGHT_UNITS}
            getLabel={(value) => formatMessage(`unit.${value}`)}
            selectedValue={unit}
            onChange={(value) => saveSetting('units', value)}
          />
        </View>
        {account && alerts && (
          <View style={styles.row}>
            <RemindersSwitch />
          </View>
        )}
        {account && (
          <View style={styles.row}>
            <SwitchRow
              label={formatMessage('settings.autoShare')}
              hint={formatMessage('settings.autoShareHint')}
              isOn={isAutoShareOn}
              onChange={(isOn) => runWrite(() => saveAccountSetting(account, 'autoShareFacebook', isOn))}
            />
          </View>
        )}
        {account && (
          <View style={styles.row}>
            <LocationSharingSwitch />
          </View>
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingVertical: 8 } });
