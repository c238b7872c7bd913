import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { Card } from './Card'
import { Divider } from './Divider'

type Props = { children: ReactNode }

/** A card with a hairline between its children. For long lists, use `PagedList`. */
export function RowGroup({ children }: Props) {
  return (
    <Card variant="rows">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  )
}
