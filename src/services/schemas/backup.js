import * as z from 'zod';
import { BACKUP_PASSWORD_MIN_LENGTH } from '../../config/backup';

export const backupPasswordSchema = z
  .string()
  .refine(
    (password) => [...password.normalize('NFKC')].length >= BACKUP_PASSWORD_MIN_LENGTH,
    `backup.password.tooShort:${BACKUP_PASSWORD_MIN_LENGTH}`,
  );

export const backupFormSchema = z
  .object({ password: backupPasswordSchema, confirmation: z.string() })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    error: 'backup.password.mismatch',
  });

export const restoreFormSchema = z.object({
  password: z.string().min(1, 'common.validation.required'),
});
