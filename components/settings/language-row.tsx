import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Languages from "lucide-react-native/icons/languages";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAppStores, useSettings } from "@/src/features/stores/stores-context";
import { LANGUAGES } from "@/src/types/settings";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useAppStores().settings.getState();
  const currentLanguage = useSettings((settings) => settings.language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        label={t("settings.language")}
        glyph={Languages}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="body" color="muted-foreground" maxFontSizeMultiplier={1.3}>
          {t("languageName")}
        </Text>
        <Icon glyph={ChevronRight} color="muted-foreground" size={18} />
      </ListRow>
      {isSheetOpen && (
        <Sheet title={t("settings.language")} onClose={() => setIsSheetOpen(false)}>
          <ScrollView>
            <RowGroup>
              {LANGUAGES.map((language) => (
                <ListRow
                  key={language}
                  role="radio"
                  aria-checked={language === currentLanguage}
                  accessibilityLanguage={language}
                  label={t("languageName", { lng: language })}
                  onPress={() => {
                    updateSettings({ language });
                    setIsSheetOpen(false);
                  }}
                >
                  {language === currentLanguage && <Icon glyph={Check} color="primary" />}
                </ListRow>
              ))}
            </RowGroup>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
