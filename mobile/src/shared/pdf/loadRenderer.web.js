import { Asset } from 'expo-asset';
import { RENDERER_SCRIPTS } from './rendererScripts';

export const loadRenderer = () =>
  Promise.all(
    RENDERER_SCRIPTS.map((script) => import(/* @metro-ignore */ Asset.fromModule(script).uri)),
  );
