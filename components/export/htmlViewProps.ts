export interface HtmlViewProps {
  /** A document laid out for `SCREEN_PAGE`'s width. */
  html: string;
  /** The view's own width, to which the document is fitted. */
  width: number;
  /** Whether it scrolls and zooms. */
  interactive?: boolean;
}
