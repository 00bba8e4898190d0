import {
  createOffsetTimestamp,
  getUtcOffset,
  type LocalDate,
  type OffsetTimestamp,
} from '@shared/utils';

/**
 * Moves `performedAt` to another local date and `HH:mm` time. A piece recorded in the device's
 * time zone follows its daylight-saving rules; one recorded elsewhere keeps its UTC offset.
 */
export function changeLocalTime(
  performedAt: OffsetTimestamp,
  date: LocalDate,
  time: string,
): OffsetTimestamp {
  const localDateTime = `${date}T${time}:00`;
  const isInDeviceTimeZone = createOffsetTimestamp(performedAt) === performedAt;
  return isInDeviceTimeZone
    ? createOffsetTimestamp(localDateTime)
    : localDateTime + getUtcOffset(performedAt);
}
