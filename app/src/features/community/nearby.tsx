import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice, useResumeListener } from '../../data/app-data';
import { usePagedQuery } from '../../data/server-queries';
import { Card, Separator } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { ScrollPage } from '../../ui/screen';
import { EmptyState, LoadingState } from '../../ui/states';
import { SwitchRow } from '../../ui/switch-row';
import { LocationSharingSwitch, useOpenLocationSettings } from './location-sharing';
import { MemberList } from './member-list';

function WorldMembers({ header }: { header: ReactElement }): ReactNode {
  return (
    <MemberList
      query={usePagedQuery('listWorldMembers', {})}
      header={header}
      emptyTitle={useLocale().formatMessage('nearby.empty')}
    />
  );
}

function NearbyMembers({ header }: { header: ReactElement }): ReactNode {
  const { readLocationCell } = useDevice();
  const { formatMessage } = useLocale();
  const openLocationSettings = useOpenLocationSettings();
  const [geohash, setGeohash] = useState<string | null>();
  const updateCell = useCallback(
    (mayAsk = true) => void readLocationCell(mayAsk).then(setGeohash, () => setGeohash(null)),
    [readLocationCell],
  );
  useEffect(updateCell, [updateCell]);
  // The member returns from the system settings. A known cell is kept, so the position is not read behind other tabs.
  useResumeListener(() => geohash === null && updateCell(false));
  const query = usePagedQuery('listNearbyMembers', { geohash: geohash ?? '' }, { isEnabled: Boolean(geohash) });

  if (geohash)
    return (
      <MemberList
        query={query}
        header={header}
        emptyTitle={formatMessage('nearby.empty')}
        getSubtitle={({ band }) => formatMessage(`nearby.band.${band}`)}
      />
    );
  return (
    <ScrollPage>
      {header}
      {geohash === null ? (
        <EmptyState
          icon="location"
          title={formatMessage('nearby.needsLocation')}
          action={{ label: formatMessage('settings.title'), onPress: () => openLocationSettings(updateCell) }}
        />
      ) : (
        <LoadingState />
      )}
    </ScrollPage>
  );
}

export function Nearby(): ReactNode {
  const { formatMessage } = useLocale();
  const [isWorld, setIsWorld] = useState(false);
  const header = (
    <Card style={styles.options}>
      <SwitchRow
        label={formatMessage('nearby.world')}
        hint={formatMessage('nearby.worldHint')}
        isOn={isWorld}
        onChange={setIsWorld}
      />
      <Separator />
      <LocationSharingSwitch />
    </Card>
  );
  return isWorld ? <WorldMembers header={header} /> : <NearbyMembers header={header} />;
}

const styles = StyleSheet.create({ options: { marginBottom: 12, paddingVertical: 10, gap: 8 } });
