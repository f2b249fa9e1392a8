/** Every table, by its camel-case name. The owner of a table adds it here by declaration merging. */
// biome-ignore lint/suspicious/noEmptyInterface: filled by declaration merging
export interface Database {}
