// A4 at 150 dpi.
const WIDTH = 1240;
const HEIGHT = 1754;
const MARGIN = 130;

const BODY_LINES = [
  'Madame, Monsieur,',
  '',
  'Nous vous confirmons que votre logement est assuré pour l’année en cours,',
  'aux conditions générales et particulières de votre contrat.',
  '',
  'Les garanties suivantes vous sont acquises :',
  '•  incendie, explosion et dégâts des eaux ;',
  '•  vol, vandalisme et bris de glace ;',
  '•  responsabilité civile de l’occupant ;',
  '•  catastrophes naturelles et technologiques.',
  '',
  'Ce document est établi pour servir et valoir ce que de droit.',
  '',
  'Veuillez agréer nos salutations distinguées.',
];

/** `reference` makes each scan's bytes unique, as two photos of one sheet always differ. */
export function drawPaperPage(reference: string, pageNumber: number): OffscreenCanvas {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;

  function drawText(text: string, font: string, y: number, color = '#23262d'): void {
    context.font = font;
    context.fillStyle = color;
    context.fillText(text, MARGIN, y);
  }

  const lighting = context.createLinearGradient(0, 0, WIDTH, HEIGHT);
  lighting.addColorStop(0, '#fdfcf8');
  lighting.addColorStop(1, '#ebe8df');
  context.fillStyle = lighting;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.rotate(pageNumber % 2 === 0 ? 0.004 : -0.005);

  drawText('Mutuelle des Tilleuls', '54px PlusJakartaSans-ExtraBold', 200, '#17566b');
  context.fillRect(MARGIN, 240, WIDTH - 2 * MARGIN, 5);
  drawText(`SPÉCIMEN · Réf. ${reference}`, '24px Inter-Regular', 295, '#62666f');
  drawText(`Attestation d’assurance, page ${pageNumber}`, '42px Inter-SemiBold', 470);
  BODY_LINES.forEach((line, index) => drawText(line, '26px Inter-Regular', 580 + index * 50));
  drawText(`Page ${pageNumber}`, '24px Inter-Regular', HEIGHT - 110, '#62666f');

  context.strokeStyle = '#24408e';
  context.lineWidth = 4;
  context.stroke(new Path2D('M780 1440c70-150 90-40 40 10s90-90 110-40 50-40 170-25'));
  return canvas;
}
