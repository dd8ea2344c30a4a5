import Text from "./Text";

const Wordmark = ({ size = 26, style }) => {
  const sizeStyle = { fontSize: size, lineHeight: size * 1.4, letterSpacing: size * -0.03 };

  return (
    <Text
      role="heading"
      aria-label="Serba"
      weight="bold"
      color="brand"
      allowFontScaling={false}
      style={[sizeStyle, style]}
    >
      serba
      <Text weight="bold" color="accent" allowFontScaling={false} style={sizeStyle}>
        .
      </Text>
    </Text>
  );
};

export default Wordmark;
