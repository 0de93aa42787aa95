import { z } from 'zod';

const MAX_NICKNAME_LENGTH = 30;
const MAX_PASSWORD_LENGTH = 256;

/** Spaces from a number printed in groups, and invisible characters that come with pasted text. */
const IGNORED_CHARACTERS = /[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

const cardNumberSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(IGNORED_CHARACTERS, ''))
  .regex(/^[A-Za-z0-9]{4,20}$/, 'Bitte 4 bis 20 Buchstaben oder Ziffern.');

export const nicknameSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .max(MAX_NICKNAME_LENGTH, `Bitte höchstens ${MAX_NICKNAME_LENGTH} Zeichen.`);

export const signInFormSchema = z.object({
  cardNumber: cardNumberSchema,
  /** Never trimmed: outer spaces can be part of a password. */
  password: z
    .string()
    .min(1, 'Bitte geben Sie Ihr Passwort ein.')
    .max(MAX_PASSWORD_LENGTH, `Bitte höchstens ${MAX_PASSWORD_LENGTH} Zeichen.`),
  nickname: nicknameSchema,
});

export type SignInForm = z.infer<typeof signInFormSchema>;
