// All that an account leaves on the device outside sealedStorage. It is listed here, and not where
// it is made, because a wipe can come at launch, before any screen has been loaded.
import { Image } from 'expo-image';
import { onLock, onWipe } from '../shared/auth';
import { dismissOverlays } from '../shared/ui';

onLock(dismissOverlays);
onLock(() => Image.clearMemoryCache());
onWipe(() => Image.clearDiskCache());
