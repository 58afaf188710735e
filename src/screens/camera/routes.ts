import type {PhotoTarget} from '../../database/media/tables';

export type CameraRoutes = {Camera: PhotoTarget};
