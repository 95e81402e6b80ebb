import { Animated, type GestureResponderEvent } from 'react-native';

interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** How a photo is shown: enlarged about the middle of the stage, then shifted. */
interface Zoom extends Point {
  scale: number;
}

/** The fingers on the glass: their middle, measured from the middle of the stage, and how far apart they are. */
interface Grip extends Point {
  fingers: number;
  spread: number;
}

export const MOST_ZOOM = 6;
const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP = { scale: 3, milliseconds: 350, reach: 48 };
const TAP_SLOP = 12;
const SWIPE_DISTANCE = 56;

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));
const distance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

/** Pinch, pan, double tap and swipe. It drives animated values, so a moving finger renders nothing. */
export class ViewerGestures {
  readonly scale = new Animated.Value(1);
  readonly shift = new Animated.ValueXY();
  /** How far a swipe has pulled the row of photos. */
  readonly pull = new Animated.Value(0);
  private zoom = FITTED;
  private stage = { x: 0, y: 0, width: 0, height: 0 };
  private readonly sizes = new Map<string, Size>();
  private photoId = '';
  private touch: { first: Grip; last: Grip; pinched: boolean } | null = null;
  private lastTap: (Point & { time: number }) | null = null;

  constructor(private readonly onScale: (scale: number) => void) {}

  /** `stage` is in the window's coordinates, as touches are. */
  layOut(stage: Point & Size): void {
    this.stage = stage;
    this.apply(this.zoom);
  }

  measured(photoId: string, size: Size): void {
    this.sizes.set(photoId, size);
  }

  show(photoId: string): void {
    this.photoId = photoId;
    this.apply(FITTED);
    this.onScale(1);
  }

  zoomBy(factor: number, about: Point = FITTED): void {
    this.transform(factor, about, about);
    this.onScale(this.zoom.scale);
  }

  begin(event: GestureResponderEvent): void {
    const grip = this.grip(event);
    this.touch = grip && { first: grip, last: grip, pinched: grip.fingers > 1 };
  }

  move(event: GestureResponderEvent): void {
    const { touch } = this;
    const grip = this.grip(event);
    if (!touch || !grip) return;
    const { last } = touch;
    touch.last = grip;
    touch.pinched ||= grip.fingers > 1;
    // The middle jumps when a finger lands or lifts, and that is no movement.
    if (grip.fingers !== last.fingers) return;
    const swiping = !touch.pinched && this.zoom.scale === 1;
    this.pull.setValue(swiping ? grip.x - touch.first.x : 0);
    if (!swiping) this.transform(last.spread > 0 ? grip.spread / last.spread : 1, last, grip);
  }

  /** Returns the step that a swipe asks for: 1 to the next photo, -1 to the one before, or 0. */
  end(time: number): number {
    const { touch } = this;
    this.touch = null;
    this.onScale(this.zoom.scale);
    if (!touch || touch.pinched) return 0;
    if (distance(touch.first, touch.last) < TAP_SLOP) this.tap(touch.last, time);
    const pulled = touch.last.x - touch.first.x;
    return this.zoom.scale === 1 && Math.abs(pulled) > SWIPE_DISTANCE ? -Math.sign(pulled) : 0;
  }

  private tap(point: Point, time: number): void {
    const { lastTap, zoom } = this;
    const isSecond =
      lastTap && time - lastTap.time < DOUBLE_TAP.milliseconds && distance(lastTap, point) < DOUBLE_TAP.reach;
    this.lastTap = isSecond ? null : { ...point, time };
    if (isSecond) this.zoomBy(zoom.scale > 1 ? 0 : DOUBLE_TAP.scale, point);
  }

  private grip({ nativeEvent: { touches } }: GestureResponderEvent): Grip | null {
    const { x, y, width, height } = this.stage;
    const [one, other = one] = touches.map(({ pageX, pageY }) => ({
      x: pageX - x - width / 2,
      y: pageY - y - height / 2,
    }));
    if (!one || !other) return null;
    return {
      x: (one.x + other.x) / 2,
      y: (one.y + other.y) / 2,
      spread: distance(one, other),
      fingers: touches.length,
    };
  }

  /** Enlarges by `factor`, and carries the detail that was under `from` to `to`. */
  private transform(factor: number, from: Point, to: Point): void {
    const { zoom } = this;
    const scale = clamp(zoom.scale * factor, 1, MOST_ZOOM);
    const growth = scale / zoom.scale;
    this.apply({ scale, x: to.x - (from.x - zoom.x) * growth, y: to.y - (from.y - zoom.y) * growth });
  }

  /** Keeps the photo's edges from coming inside the stage. */
  private apply({ scale, x, y }: Zoom): void {
    const { stage } = this;
    const photo = this.sizes.get(this.photoId) ?? stage;
    const shown = scale * Math.min(stage.width / photo.width, stage.height / photo.height) || 0;
    const within = (shift: number, side: keyof Size) => {
      const spare = Math.max(0, photo[side] * shown - stage[side]) / 2;
      return clamp(shift, -spare, spare);
    };
    this.zoom = { scale, x: within(x, 'width'), y: within(y, 'height') };
    this.scale.setValue(scale);
    this.shift.setValue(this.zoom);
  }
}
