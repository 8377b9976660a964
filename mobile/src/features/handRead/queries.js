import { useMeterChange } from '../../entities/meter/useMeterChange';
import { postHandRead } from './requests';

export const useSaveHandRead = (meterId) => useMeterChange((read) => postHandRead(meterId, read));
