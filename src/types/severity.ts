export type Severity = "success" | "warning" | "error";
