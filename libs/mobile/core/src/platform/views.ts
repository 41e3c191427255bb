import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** A local file; remote URLs would be cached on disk. */
  uri: string;
  backgroundColor: string;
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

export interface WebViewProps {
  url: string;
  /** Called before each top-level navigation or app link; returning false blocks it. */
  onNavigationRequest: (url: string) => boolean;
  /** Reports the URL of the page that is now displayed. */
  onLoad: (url: string) => void;
  onError: () => void;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  language: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called when a `dialog` picker closes without a value. */
  onDismiss: () => void;
}

export interface PlatformViews {
  /** Fills its parent; scrolls and zooms. */
  PdfView: ComponentType<PdfViewProps>;
  /** Fills its parent; keeps no cookies or cache after it unmounts. */
  WebView: ComponentType<WebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** `dialog` opens a system dialog on mount (Android); `inline` draws in its parent (iOS). */
  datePickerPresentation: 'dialog' | 'inline';
}
