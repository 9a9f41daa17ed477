/** The keys of an English catalog, less the singular forms, which Chinese does not have. */
export type ChineseCatalog<Catalog> = {
  [Key in keyof Catalog as Key extends `${string}_one` ? never : Key]: Catalog[Key] extends string
    ? string
    : ChineseCatalog<Catalog[Key]>
}
