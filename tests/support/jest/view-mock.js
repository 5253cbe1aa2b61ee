const { default: BaseView } = require('@react-native/jest-preset/jest/mocks/View');
const { default: flattenStyle } = require('react-native/Libraries/StyleSheet/flattenStyle');

const DEFAULT_WIDTH = 390;
const DEFAULT_HEIGHT = 520;

/** Jest has no layout engine. This view reports its numeric style size or a default size. */
class View extends BaseView {
  static displayName = 'View';

  getLayout() {
    const { width, height } = flattenStyle(this.props.style) ?? {};

    return {
      x: 0,
      y: 0,
      width: typeof width === 'number' ? width : DEFAULT_WIDTH,
      height: typeof height === 'number' ? height : DEFAULT_HEIGHT
    };
  }

  componentDidMount() {
    this.props.onLayout?.({ nativeEvent: { layout: this.getLayout() }, persist() {} });
  }

  measure(callback) {
    const { x, y, width, height } = this.getLayout();
    callback(x, y, width, height, x, y);
  }
}

module.exports = { __esModule: true, default: View };
