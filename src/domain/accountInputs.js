/* global TextEncoder -- Hermes provides it. */
import {z} from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 8;
export const RESET_KEYWORD = 'RESET';

// bcrypt's limit.
const MAX_PASSWORD_BYTES = 72;
// Wider than zod's default, which rejects addresses that the server accepts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE);

const password = z
  .string()
  .refine(
    text => [...text].length >= MIN_PASSWORD_LENGTH,
    `A password has ${MIN_PASSWORD_LENGTH} or more characters`,
  )
  .refine(
    text => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES,
    `That’s too long. Use up to ${MAX_PASSWORD_BYTES} English letters, or half as many Arabic ones`,
  );

/** Accepts a code pasted with spaces, or typed on an Arabic number pad. */
function normalizeResetCode(text) {
  return text
    .replace(/\s/g, '')
    .replace(/[٠-٩]/g, digit => ARABIC_DIGITS.indexOf(digit));
}

const code = z
  .string()
  .overwrite(normalizeResetCode)
  .regex(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH} digits from the email`,
  );

export const credentialsSchema = z.object({email, password});
export const resetRequestSchema = z.object({email});
export const newPasswordSchema = z.object({code, password});
export const resetKeywordSchema = z.object({
  keyword: z.string().trim().pipe(z.literal(RESET_KEYWORD)),
});
