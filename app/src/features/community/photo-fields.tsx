import { countCodePoints } from '@workout/core/model/fields';
import type { LocalDate } from '@workout/core/model/local-date';
import { AUDIENCES, PHOTO_LIMITS, type Audience } from '@workout/core/model/photo';
import type { ReactNode } from 'react';
import { useLocale } from '../../ui/locale';
import { SegmentedControl } from '../../ui/segmented-control';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { layout } from '../../ui/theme';
import { PastDateField } from '../calendar/date-field';

export interface PhotoOptions {
  audience: Audience;
  takenOn: LocalDate;
  areCommentsOff: boolean;
}

interface PhotoFieldsProps extends PhotoOptions {
  caption: string;
  isReadOnly: boolean;
  onCaptionChange: (caption: string) => void;
  onOptionsChange: (changes: Partial<PhotoOptions>) => void;
}

export function isCaptionTooLong(caption: string): boolean {
  return countCodePoints(caption.trim()) > PHOTO_LIMITS.caption.max;
}

export function PhotoFields({
  caption,
  audience,
  takenOn,
  areCommentsOff,
  isReadOnly,
  onCaptionChange,
  onOptionsChange,
}: PhotoFieldsProps): ReactNode {
  const { formatMessage } = useLocale();
  const captionLength = { length: countCodePoints(caption.trim()), max: PHOTO_LIMITS.caption.max };
  return (
    <>
      <TextField
        multiline
        label={formatMessage('post.caption')}
        value={caption}
        readOnly={isReadOnly}
        onChangeText={onCaptionChange}
        error={isCaptionTooLong(caption) ? formatMessage('common.tooLong', captionLength) : undefined}
        style={layout.textArea}
      />
      <SegmentedControl
        label={formatMessage('audience.label')}
        values={AUDIENCES}
        getLabel={(value) => formatMessage(`audience.${value}`)}
        selectedValue={audience}
        onChange={(value) => onOptionsChange({ audience: value })}
      />
      <Text variant="caption" color="mutedText">
        {formatMessage(`audience.${audience}.hint`)}
      </Text>
      {audience === 'everyone' ? (
        <SwitchRow
          label={formatMessage('post.allowComments')}
          isOn={!areCommentsOff}
          onChange={(isOn) => onOptionsChange({ areCommentsOff: !isOn })}
        />
      ) : (
        <>
          <Text variant="label" color="mutedText">
            {formatMessage('post.takenOn')}
          </Text>
          <PastDateField value={takenOn} onChange={(date) => onOptionsChange({ takenOn: date })} />
        </>
      )}
    </>
  );
}
