import type { Services, StorageServices } from '../../services/services';

export type TrackingServices = StorageServices & Pick<Services, 'locationTracker'>;
