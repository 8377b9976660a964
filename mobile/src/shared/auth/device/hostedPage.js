import Constants, { ExecutionEnvironment } from 'expo-constants';
import * as Linking from 'expo-linking';
import { newAuthRequest, unfinishedSignIn } from '../authRequest';

const REDIRECT_URI = 'org.energycompanion.app://oauth';

/** Shows the page in the system's browser, and gives its grant, or null where the user backs out. */
export async function openHostedPage(server) {
  const inExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  const redirectUri = inExpoGo ? Linking.createURL('oauth') : REDIRECT_URI;
  const { request, page } = await newAuthRequest(server, redirectUri);
  const result = await request.promptAsync(page, { preferEphemeralSession: true });
  if (result.type === 'error') throw unfinishedSignIn();
  if (result.type !== 'success') return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
}

/** On a phone the redirect comes back to openHostedPage, never through a launch. */
export const returnFromHostedPage = () => null;
