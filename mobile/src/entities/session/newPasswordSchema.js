import { object, ref, string } from 'yup';

/** A password of the given length, typed twice. */
export const newPasswordSchema = ({ min, max }) =>
  object({
    password: string()
      .min(min, `Use ${min} or more characters.`)
      .max(max, `Use ${max} characters or fewer.`),
    repeat: string().oneOf([ref('password')], 'The two passwords differ. Type it again.'),
  });
