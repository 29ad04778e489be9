export interface DialogButton {
  label: string;
  style: 'default' | 'cancel' | 'destructive';
}

export interface DialogRequest {
  title: string;
  message?: string;
  /** At most three, which is Android's limit. */
  buttons: DialogButton[];
}

export interface Dialogs {
  /** Resolves with the index of the pressed button, or null when the dialog is dismissed. */
  showDialog(request: DialogRequest): Promise<number | null>;
}
