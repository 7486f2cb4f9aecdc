import { getDeferredScreen } from '@/src/features/shell/deferred/getDeferredScreen';

export default getDeferredScreen('BeaconsScreen');
