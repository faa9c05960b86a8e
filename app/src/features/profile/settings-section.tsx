import { mergeSettings } from '@workout/core/model/settings';
import { WEIGHT_UNITS } from '@workout/core/model/weight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useAccountRecords, useAppData } from '../../data/app-data';
import { saveDocument } from '../../data/documents';
import { saveSetting, useWeightUnit } from '../../data/settings';
import { ListCard } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { SectionHeader } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { GUTTER, layout } from '../../ui/theme';
import { useRunWrite } from '../../ui/toast';
import { LocationSharingSwitch } from '../community/location-sharing';
import { LanguageSetting } from './language-setting';

export function SettingsSection(): ReactNode {
  const data = useAppData();
  const account = useAccount();
  const runWrite = useRunWrite();
  const unit = useWeightUnit();
  const isAutoShareOn = useAccountRecords((records) => mergeSettings(records.setting).autoShareFacebook ?? false);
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
            onChange={(value) => runWrite(() => saveSetting(data, 'units', value))}
          />
        </View>
        {account && (
          <View style={styles.row}>
            <SwitchRow
              label={formatMessage('settings.autoShare')}
              hint={formatMessage('settings.autoShareHint')}
              isOn={isAutoShareOn}
              onChange={(isOn) =>
                runWrite(() =>
                  saveDocument(account, {
                    kind: 'setting',
                    id: 'autoShareFacebook',
                    body: { autoShareFacebook: isOn },
                  }),
                )
              }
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
