// All that an account leaves on the device outside sealedStorage. It is listed here, and not where
// it is made, because a wipe can come at launch, before any screen has been loaded.
import { onLock, onWipe } from '../shared/auth';
import { eraseKeptFiles } from '../shared/files/keptFiles';
import { eraseLentFiles } from '../shared/files/lentFiles';
import { pushService } from '../shared/push/pushService';
import { dismissOverlays } from '../shared/ui';

onLock(dismissOverlays);
onLock(eraseLentFiles);
onWipe(eraseKeptFiles);
onWipe(() => pushService.forget());
