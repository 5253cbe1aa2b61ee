import { PAGE_MARGIN_PT, type PaperName } from '@/features/print/print-settings';
import { THEME_COLORS } from '@/theme/colors';

const colors = THEME_COLORS.light;

// iOS 16 honours only the `page-break-*` spelling of the fragmentation properties.
export function createStylesheet(paperName: PaperName): string {
  return `
@page { size: ${paperName}; margin: ${PAGE_MARGIN_PT}pt; }
@page { @bottom-right { content: counter(page) ' / ' counter(pages); color: ${colors['muted-foreground']}; font: 8.5pt system-ui, sans-serif; } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
body { color: ${colors.foreground}; font: 10.5pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: 28pt; line-height: 1.2; margin: 6pt 0 18pt; }
h2 { font-size: 18pt; margin-bottom: 8pt; page-break-after: avoid; }
h3 { font-size: 14pt; }
.new-page { page-break-before: always; }
.muted { color: ${colors['muted-foreground']}; }
.overline, th { color: ${colors.accent}; font-size: 8.5pt; font-weight: 600; letter-spacing: .6pt; text-transform: uppercase; }
.note { white-space: pre-wrap; }
.container { display: inline-block; padding: 1pt 8pt; border-radius: 10pt; background: ${colors['accent-surface']}; color: ${colors.accent}; font-weight: 600; }
.pin { display: inline-block; min-width: 15pt; margin: 1pt 2pt 1pt 0; padding: 0 2pt; border: .5pt solid ${colors['muted-foreground']}; border-radius: 8pt; font-size: 8.5pt; font-weight: 700; line-height: 14pt; text-align: center; }
.pin-slot { display: inline-block; margin: 0 3pt; font-size: 8.5pt; }
.checkbox { display: inline-block; flex: none; width: 11pt; height: 11pt; border: 1pt solid ${colors['muted-foreground']}; border-radius: 2pt; vertical-align: middle; }

img { display: block; max-width: 100%; border: .5pt solid ${colors.border}; border-radius: 6pt; }
figcaption { font-size: 8.5pt; }
.missing-photo { padding: 36pt 12pt; border: 1pt dashed ${colors.border}; border-radius: 6pt; text-align: center; }
.cover img { max-height: 420pt; margin-bottom: 18pt; }
.disclaimer { margin-top: 18pt; font-size: 8.5pt; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 5pt 6pt 5pt 0; border-bottom: .5pt solid ${colors.border}; text-align: left; vertical-align: top; }
tr, figure, .step, .part-box { page-break-inside: avoid; }
.checkbox-column { width: 20pt; }
.step-column { width: 40pt; }
.container-column { width: 130pt; }

.step { padding: 8pt 0 12pt; border-top: 1.5pt solid ${colors.foreground}; }
.step header { display: flex; align-items: center; gap: 8pt; margin-bottom: 8pt; page-break-after: avoid; }
.step h3 { flex: 1 0 auto; }
.step > figure { float: left; max-width: 60%; margin: 0 14pt 8pt 0; }
.step > figure img { max-height: 300pt; }
.step-parts { overflow: hidden; }
.step table, .step > .note { margin-bottom: 10pt; }
.other-photos { clear: both; display: flex; align-items: flex-start; gap: 14pt; }
.other-photos figure { max-width: calc(30% - 7pt); }
.other-photos img { max-height: 130pt; }

.part-box { display: inline-block; width: 32%; margin: 10pt 1.3% 0 0; vertical-align: top; }
.tape-area { height: 92pt; margin-bottom: 4pt; padding: 6pt; border: 1pt dashed ${colors['muted-foreground']}; border-radius: 6pt; }
`;
}
