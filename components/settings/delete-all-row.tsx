import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteDialog } from "@/components/ui/delete-dialog";
import { ListRow } from "@/components/ui/list-row";
import { useAppStores } from "@/src/features/stores/stores-context";

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const { deleteAllData } = useAppStores();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListRow
        label={t("settings.deleteAll")}
        glyph={Trash}
        color="destructive"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteDialog
          title={t("settings.deleteAllTitle")}
          description={t("settings.deleteAllBody")}
          onDelete={deleteAllData}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
