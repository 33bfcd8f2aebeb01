export type CaptureResult =
  { status: 'captured'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

/** React Native's `FormData` sends an object of this shape as the contents of the file at `uri`. */
export interface UploadFile {
  uri: string;
  name: string;
  type: string;
}

/** Every `uri` is a local JPEG file that `resizePhoto` has produced. */
export interface Camera {
  /** Asks for the permission if necessary, then opens the camera. */
  takePhoto: () => Promise<CaptureResult>;
  /** Returns the result of a `takePhoto` call during which the system destroyed the app. */
  recoverPhoto: () => Promise<CaptureResult>;
  createUploadFile: (uri: string) => Promise<UploadFile>;
  deletePhoto: (uri: string) => void;
  /** Opens the settings in which the user can grant the permission. */
  openSettings: () => Promise<void>;
}
