import * as z from 'zod';
import { colourSchema, nameSchema } from './fields';

export const categorySchema = z.object({ name: nameSchema });
export const groupSchema = z.object({ name: nameSchema, colour: colourSchema });
