import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

export const SEVERITY_STYLES = {
  success: { glyph: CircleCheck, color: "success" },
  warning: { glyph: TriangleAlert, color: "warning" },
  error: { glyph: CircleAlert, color: "destructive" },
} as const;
