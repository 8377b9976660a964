import { scrubCrash } from '@emc/rules/crashReport';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useSession } from '../../shared/auth';
import { postCrash } from './requests';

const MOST_A_LAUNCH = 5;

const reported = new Set();

function privateWords() {
  const { user } = useSession.getState();
  const words = user ? `${user.name} ${user.organisation.name}`.split(/\s+/) : [];
  return words.filter((word) => word.length > 2);
}

/** Sends each distinct crash once, scrubbed and with no token. It never fails. */
export async function reportCrash(error) {
  // Whatever else is thrown is data, and could be anyone's.
  const crash =
    error instanceof Error
      ? { message: `${error.name}: ${error.message}`, stack: String(error.stack) }
      : { message: 'Something other than an error was thrown.' };
  const report = scrubCrash(crash, privateWords());
  if (reported.has(report.message) || reported.size >= MOST_A_LAUNCH) return;
  reported.add(report.message);
  const appVersion = Constants.expoConfig?.version;
  await postCrash({ ...report, platform: Platform.OS, appVersion }).catch(() => {});
}
