import Text from "./Text";

/** A centered heading above an optional `message`. The parent sets the gap, and `headingProps` go to the heading. */
const CenteredMessage = ({ title, message, ...headingProps }) => (
  <>
    <Text role="heading" variant="title" align="center" {...headingProps}>
      {title}
    </Text>
    {message ? (
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    ) : null}
  </>
);

export default CenteredMessage;
