import { memo, useMemo } from 'react'
import { Text, View } from 'react-native'
import Markdown, { MarkdownIt, renderRules, type RenderRules } from 'react-native-markdown-display'
import { useBrowser } from '@/hooks/useBrowser'
import { useColors } from '@/tokens/theme'
import { createMarkdownStyles } from './markdown-styles'

const parser = MarkdownIt()
// Any other link stays plain text.
parser.validateLink = (url: string): boolean => /^https:\/\//i.test(url)

function createRules(openUrl: (url: string) => unknown): RenderRules {
  return {
    // Loading an image would send a request to an address that the model chose.
    image: () => null,
    blocklink: (node, children) => <View key={node.key}>{children}</View>,
    link: ({ key, attributes }, children, _parents, styles) => (
      <Text
        key={key}
        role="link"
        style={styles.link}
        onPress={() => attributes.href && openUrl(attributes.href)}
      >
        {children}
      </Text>
    ),
    // The library's bullet on iOS is a barely visible middle dot.
    list_item(node, children, parents, styles, textStyle) {
      if (parents[0]?.type !== 'bullet_list') {
        return renderRules.list_item?.(node, children, parents.slice(0, 1), styles, textStyle)
      }
      return (
        <View key={node.key} className="flex-row">
          <Text aria-hidden style={[textStyle, styles.bullet_list_icon]}>
            •
          </Text>
          <View className="flex-1 gap-1.5">{children}</View>
        </View>
      )
    },
  }
}

type Props = { markdown: string }

/** Renders a model's Markdown, without images or HTML and with only https links. */
export const RichText = memo(function RichText({ markdown }: Props) {
  const colors = useColors()
  const rules = createRules(useBrowser().openUrl)
  const styles = useMemo(() => createMarkdownStyles(colors), [colors])
  return (
    <Markdown markdownit={parser} rules={rules} style={styles} mergeStyle={false}>
      {markdown}
    </Markdown>
  )
})
