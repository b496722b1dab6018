import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AlertDialog } from "./alert-dialog";

type Props = {
  title: string;
  description: string;
  /** The dialog closes when this settles; the store reports a failure. */
  onDelete(): Promise<unknown>;
  onClose(): void;
};

export function DeleteDialog({ title, description, onDelete, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    await onDelete();
    onClose();
  }

  return (
    <AlertDialog
      title={title}
      description={description}
      confirmAction={{
        label: t("common.delete"),
        isDestructive: true,
        isDisabled: isDeleting,
        onPress: confirmDeletion,
      }}
      cancelAction={{ label: t("common.cancel"), onPress: onClose }}
      onDismiss={onClose}
    />
  );
}
