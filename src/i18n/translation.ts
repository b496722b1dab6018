import type { en } from "./en";

type WithStringLeaves<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : WithStringLeaves<Resource[Key]>;
};

/** The keys of the English resource, all of which every other language must define. */
export type Translation = WithStringLeaves<typeof en>;
