import { readPlate } from '@nearhand/shared/assets';
import { AppError } from '@nearhand/shared/core';
import { defineHandler } from '../core/handler';
import { enforceRateLimit } from '../core/rate-limit';

/** The photo is processed in memory and never stored. */
export const handleReadPlate = defineHandler(readPlate, async ({ photoBase64 }, context) => {
  await enforceRateLimit(context, `plate:${context.member.id}`, { maxCount: 30, windowMs: 60_000 });
  const { readNameplate, UnreadableImageError } = await import('@nearhand/recognition/ocr');
  try {
    return await readNameplate(Buffer.from(photoBase64, 'base64'));
  } catch (error) {
    throw error instanceof UnreadableImageError
      ? new AppError('invalid-argument', 'assets.errors.notAPhoto')
      : error;
  }
});
