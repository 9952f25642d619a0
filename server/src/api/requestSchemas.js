import { DEFAULT_PERIOD, PERIODS } from '@daymark/common/periods';
import { z } from 'zod';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** A malformed id becomes the nil UUID, which no row has, so it gets the same reply as any unknown id. */
export const idSchema = z.string().overwrite((id) => (z.regexes.guid.test(id) ? id : NIL_UUID));

export const periodSchema = z.enum(PERIODS).default(DEFAULT_PERIOD);
