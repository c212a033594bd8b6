// Every schema uses zod's v3 entry. Each v4 entry includes all of zod's locales, and Metro does not
// remove them: that is 0.5 MB more bytecode.
import { z } from "zod/v3";

export const integerSchema = z.number().int().safe();
