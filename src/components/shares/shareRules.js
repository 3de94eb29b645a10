/** The limits of a share's settings, which the server enforces too. */
import { addHours, addMinutes } from 'date-fns';

export const MAX_OPENERS = 500;
export const MAX_LABEL_LENGTH = 80;
export const MAX_WATERMARK_LENGTH = 40;

export function getExpiryRange(now = new Date()) {
  // Hours, because the server's day is 24 hours across a daylight saving change too.
  return { minimumDate: addMinutes(now, 10), maximumDate: addHours(now, 365 * 24) };
}

/** `expiry` is a preset's `{ hours }`, counted from `start`, or a chosen `{ date }`. */
export const getExpiryDate = (expiry, start = new Date()) =>
  expiry.date ?? addHours(start, expiry.hours);

export function getExpiryError(date, now = new Date()) {
  const { minimumDate, maximumDate } = getExpiryRange(now);
  if (date < minimumDate) return 'Choose a time at least 10 minutes from now.';
  return date > maximumDate ? 'Choose a date within 365 days.' : null;
}

export function getOpenerLimitError(text, minimum = 1) {
  const isInRange = /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= MAX_OPENERS;
  return isInRange ? null : `Enter a number from ${minimum} to ${MAX_OPENERS}.`;
}

/** Cuts the label by code points, as the server does. */
export const getWatermark = (watermark, recipientLabel) =>
  watermark.trim() || [...recipientLabel.trim()].slice(0, MAX_WATERMARK_LENGTH).join('');
